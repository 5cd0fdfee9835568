import { foldText } from '../../../utils/folding';

function splitList(list: string): string[] {
  return list.trim().split(/,\s+/);
}

/** Folded header names, best match first. */
export const HEADER_NAMES = {
  date: splitList(`
    date, transaction date, trans date, booking date, datum, buchungstag,
    buchungsdatum, buchung, fecha, data, day, when, posted, timestamp, time,
    дата, 日期, 日付, 날짜`),
  amount: splitList(`
    debit amount, amount debited, withdrawal amount, amount, debit, debits,
    debito, dr, soll, withdrawal, withdrawals, paid out, money out, outflow,
    out, cost, spent, expense, expenses, ausgaben, uscite, gastos, despesas,
    depenses, gross, value, sum, total, price, betrag, umsatz, montant, importe,
    monto, valor, importo, bedrag, kwota, belopp, сумма, 金额, 金額, 금액`),
  category: splitList(`
    category, kategorie, categorie, categoria, kategoria, kategori, group, tag,
    tags, категория, 分类, 类别, カテゴリ, 카테고리`),
  note: splitList(`
    description, payee, merchant, counterparty, counter party, note, notes,
    memo, details, narrative, narration, particulars, name, title, item,
    comment, remarks, reference, beschreibung, verwendungszweck, buchungstext,
    notiz, libelle, descripcion, concepto, descricao, historico, lancamento,
    descrizione, omschrijving, nota, opis, описание, 备注, メモ, 메모`),
};

export const CURRENCY_HEADER_NAMES = splitList(
  'currency, wahrung, devise, moneda, moeda, valuta',
);
export const DIRECTION_HEADER_NAMES = splitList(
  'type, direction, kind, typ, tipo, sens, 收 支',
);
export const STATUS_HEADER_NAMES = splitList('status, state, statut, estado');

const INCOME_HEADER = /\b(credito?|deposits?|income|received|haben)\b| in$/;
const SPENDING_HEADER = /\b(debito?|withdrawals?|expenses?|soll|out)\b/;
/** A figure or currency beside the one that was charged: `Running total`, `Unit cost`, `Original amount`. */
const SECONDARY_HEADER =
  /\b(running|cumulative|balance|fee|tip|tax|discounts?|shipping|unit|original|foreign|local)\b/;
/** A column about the means of payment, in which "Credit" is a card and a name is an account's. */
const ACCOUNT_HEADER =
  /\b(account|card|method|mode|payment type|paid (with|by))\b/;
const INCOME_TITLE =
  /^(incomes?|deposits|einnahmen|ingresos|receitas|recettes|revenus|entrate|inkomsten|收入)$/;

/** The whole description of a row that sums up other rows. */
const SUMMARY_LABEL =
  /^((sub|grand |monthly )?total|(opening|closing|beginning|starting|ending|previous|new) balance( as of.*)?|balance( (brought|carried) forward)?|summe|gesamt|(anfangs|end)?saldo( anterior| inicial| final| do dia)?|(ancien |nouveau )?solde):?$/i;

/** What the value of a direction or status column says about its row. */
type RowKind = 'income' | 'spending' | 'transfer' | 'failed';

const ROW_KIND_WORDS: [RowKind, string][] = [
  [
    'income',
    `income, credit, credito, crdt, cr, c, deposit, refund, in, inflow, haben,
    h, einnahme, einnahmen, eingang, bij, ingreso, receita, entrada, recette,
    entrata, abono, transfer in, 收入`,
  ],
  [
    'spending',
    `expense, expenses, exp, debit, debito, dbit, dr, d, withdrawal, purchase,
    out, outflow, soll, s, ausgabe, ausgaben, ausgang, af, gasto, despesa,
    saida, depense, uscita, cargo, 支出, spending, withdrawals, gastos, despesas,
    depenses, uscite, uitgaven`,
  ],
  ['transfer', 'transfer, transfer out, umbuchung'],
  [
    'failed',
    `failed, failure, declined, denied, rejected, reverted, cancelled, canceled,
    abgelehnt, storniert, refuse, annule, recusado, cancelado`,
  ],
];
const ROW_KINDS = new Map(
  ROW_KIND_WORDS.flatMap(([kind, words]) =>
    splitList(words).map(word => [word, kind] as const),
  ),
);

/** Folds `text` into words: `Amount (EUR)` and `amountEur` become `amount eur`. */
export function foldWords(text: string): string {
  return foldText(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Returns whether `foldedHeader` names a column of incoming amounts only, such as `amount in`. */
export function isIncomeHeader(foldedHeader: string): boolean {
  return (
    INCOME_HEADER.test(foldedHeader) && !SPENDING_HEADER.test(foldedHeader)
  );
}

export function isSecondaryHeader(foldedHeader: string): boolean {
  return SECONDARY_HEADER.test(foldedHeader);
}

export function isAccountHeader(foldedHeader: string): boolean {
  return ACCOUNT_HEADER.test(foldedHeader);
}

export function isIncomeTitle(title: string): boolean {
  return INCOME_TITLE.test(foldWords(title));
}

export function getRowKind(cell: string): RowKind | 'unknown' {
  return ROW_KINDS.get(foldWords(cell)) ?? 'unknown';
}

export function isSummaryLabel(description: string): boolean {
  return SUMMARY_LABEL.test(description);
}
