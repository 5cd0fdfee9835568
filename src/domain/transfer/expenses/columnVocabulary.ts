import { foldText } from '../../../utils/folding';

function splitList(list: string): string[] {
  return list.trim().split(/,\s+/);
}

/** Folded header names, best match first. */
export const HEADER_NAMES = {
  date: splitList(`
    date, transaction date, trans date, booking date, datum, buchungstag,
    buchungsdatum, fecha, data, day, when, posted, timestamp, time, дата, 日期,
    日付, 날짜`),
  amount: splitList(`
    debit amount, amount debited, withdrawal amount, amount, debit, debits,
    withdrawal, withdrawals, paid out, money out, outflow, cost, spent, expense,
    price, value, sum, total, betrag, umsatz, montant, importe, monto, valor,
    importo, bedrag, kwota, belopp, сумма, 金额, 金額, 금액`),
  category: splitList(`
    category, kategorie, categorie, categoria, kategoria, kategori, group, tag,
    tags, категория, 分类, 类别, カテゴリ, 카테고리`),
  note: splitList(`
    description, payee, merchant, note, notes, memo, details, narrative, name,
    title, item, comment, remarks, reference, beschreibung, verwendungszweck,
    notiz, libelle, descripcion, concepto, descricao, descrizione,
    omschrijving, nota, opis, описание, 备注, メモ, 메모`),
};

export const CURRENCY_HEADER_NAMES = splitList(
  'currency, wahrung, devise, moneda, moeda, valuta',
);

const INCOME_WORDS = new Set(
  splitList(`
    income, credit, cr, c, deposit, refund, in, inflow, haben, einnahme, bij,
    ingreso, receita`),
);
const SPENDING_WORDS = new Set(
  splitList(`
    expense, expenses, debit, dr, d, withdrawal, purchase, out, outflow, soll,
    ausgabe, af, gasto, despesa`),
);

/** Folds `header` into words: `Amount (EUR)` and `amountEur` become `amount eur`. */
export function foldHeader(header: string): string {
  return foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function isIncomeWord(text: string): boolean {
  return INCOME_WORDS.has(text.toLowerCase());
}

export function isSpendingWord(text: string): boolean {
  return SPENDING_WORDS.has(text.toLowerCase());
}
