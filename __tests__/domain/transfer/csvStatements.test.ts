import { previewCsv } from '../../../test/transferPlans';

const answers = { dateOrder: 'dayFirst', spendingSign: 'negative' } as const;

describe('a statement with one purchase and one row that is not spending', () => {
  it.each([
    [
      'a US checking account',
      'Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #',
      'DEBIT,01/15/2027,"Tea",-1204.20,DEBIT_CARD,95.80,,',
      'CREDIT,01/16/2027,"Pay",50.00,ACH_CREDIT,145.80,,',
    ],
    [
      'a US credit card',
      'Transaction Date,Posted Date,Card No.,Description,Debit,Credit',
      '2027-01-15,2027-01-17,1234,Tea,1204.20,',
      '2027-01-16,2027-01-17,1234,Pay,,50.00',
    ],
    [
      'a German account with a value date',
      '"Buchungstag";"Wertstellung (Valuta)";"Vorgang";"Buchungstext";"Umsatz in EUR";',
      '"15.01.2027";"17.01.2027";"Lastschrift";"Tea";"-1.204,20";',
      '"16.01.2027";"18.01.2027";"Gutschrift";"Pay";"50,00";',
    ],
    [
      'a German account with a balance',
      'Buchung;Valuta;Auftraggeber/Empfänger;Verwendungszweck;Saldo;Währung;Betrag;Währung',
      '15.01.2027;17.01.2027;Shop;Tea;95,80;EUR;-1.204,20;EUR',
      '16.01.2027;18.01.2027;Firma;Pay;145,80;EUR;50,00;EUR',
    ],
    [
      'a German account with S and H',
      'Buchungstag;Verwendungszweck;Umsatz;Soll/Haben',
      '15.01.27;Tea;1.204,20;S',
      '16.01.27;Pay;50,00;H',
    ],
    [
      'a French account with two amount columns',
      'Date;Libellé;Montant crédit;Montant débit',
      '15/01/2027;Tea;;1\u202f204,20',
      '16/01/2027;Pay;50,00;',
    ],
    [
      'a French account with a direction column',
      'Date;Libellé;Montant;Sens',
      '15/01/2027;Tea;1 204,20;Débit',
      '16/01/2027;Pay;50,00;Crédit',
    ],
    [
      'a Brazilian account with two amount columns',
      'Data;Histórico;Docto.;Crédito (R$);Débito (R$);Saldo (R$)',
      '15/01/2027;Tea;101;;1.204,20;95,80',
      '16/01/2027;Pay;102;50,00;;145,80',
    ],
    [
      'a Brazilian account with C and D',
      'Data;Descrição;Valor',
      '15/01/2027;Tea;1.204,20 D',
      '16/01/2027;Pay;50,00 C',
    ],
    [
      'a Brazilian spreadsheet',
      'Data;Descrição;Valor;Tipo',
      '15/01/2027;Tea;R$ 1.204,20;Saída',
      '16/01/2027;Pay;R$ 50,00;Entrada',
    ],
    [
      'an Indian account with two amount columns',
      'Date,Narration,Chq./Ref.No.,Value Dt,Withdrawal Amt.,Deposit Amt.,Closing Balance',
      '15/01/27,Tea,000123,15/01/27,"1,204.20",,"1,23,456.00"',
      '16/01/27,Pay,000124,16/01/27,,50.00,"1,23,506.00"',
    ],
    [
      'an Indian account with (Dr) and (Cr)',
      'Date,Particulars,Amount',
      '15-01-2027,Tea,"1,204.20(Dr)"',
      '16-01-2027,Pay,50.00(Cr)',
    ],
    [
      'an Indian account with Dr and Cr before the amount',
      'Date,Particulars,Amount',
      '15-Jan-2027,Tea,"Dr. 1,204.20"',
      '16-Jan-2027,Pay,Cr. 50.00',
    ],
    [
      'an Indian account with a second direction column for the balance',
      'Date,Description,Amount,Dr / Cr,Balance,Dr / Cr',
      '15-01-2027,Tea,"1,204.20",Dr.,20.00,Dr.',
      '16-01-2027,Pay,50.00,Cr.,30.00,Cr.',
    ],
    [
      'a card that marks only payments, with a plus',
      'Date,Description,Amount',
      '15/01/2027,Tea,"₹ 1,204.20"',
      '16/01/2027,Pay,+ ₹ 50.00',
    ],
    [
      'a card with a declined payment',
      'Type,Started Date,Completed Date,Description,Amount,Fee,Currency,State',
      'CARD_PAYMENT,2027-01-15 09:30:00,2027-01-16 04:00:00,Tea,-1204.20,0.00,EUR,COMPLETED',
      'CARD_PAYMENT,2027-01-16 09:30:00,,Hotel,-50.00,0.00,EUR,DECLINED',
    ],
    [
      'a spreadsheet with money in before money out',
      'Date,Description,Amount in,Amount out',
      '2027-01-15,Tea,,1204.20',
      '2027-01-16,Pay,50,',
    ],
    [
      'a statement with a dated closing balance',
      'Date,Description,Amount',
      '2027-01-15,Tea,-1204.20',
      '2027-01-31,Closing Balance,-1204.20',
    ],
    [
      'a spreadsheet with a dated total',
      'Date,Note,Amount',
      '2027-01-15,Tea,1204.20',
      '2027-01-31,Total,1204.20',
    ],
    [
      'a spreadsheet with unit prices',
      'Date,Item,Quantity,Price,Total',
      '2027-01-15,Tea,2,$602.10,"$1,204.20"',
      ',,,,"$1,204.20"',
    ],
    [
      'a spreadsheet with numbered columns',
      'Date,Amount,Note,Ref 1,Q1',
      '2027-01-15,1204.20,Tea,7,8',
      'Total,1204.20,,,',
    ],
  ])('gives only the purchase for %s', async (_source, ...lines) => {
    const { rows, skipped } = await previewCsv(lines.join('\r\n'), { answers });

    expect(rows).toEqual([['2027-01-15', 120420, 'Other', 'Tea']]);
    expect(skipped).toHaveLength(1);
  });
});

it('does not take a value date for a currency', async () => {
  const { adjusted } = await previewCsv(
    'Buchungstag;Valuta;Betrag\n15.01.2027;17.01.2027;-4,20\n16.01.2027;18.01.2027;-5,00',
  );

  expect(adjusted).toEqual([]);
});
