import {
  foldText,
  includesAllTerms,
  parseSearchTerms,
} from '../../utils/folding';

export interface Currency {
  /** The ISO 4217 code. */
  code: string;
  symbol: string;
  name: string;
}

export interface CommonCurrency extends Currency {
  shortName: string;
}

export const COMMON_CURRENCIES: readonly CommonCurrency[] = [
  { code: 'USD', symbol: '$', name: 'US dollar', shortName: 'Dollar' },
  { code: 'EUR', symbol: '€', name: 'Euro', shortName: 'Euro' },
  { code: 'GBP', symbol: '£', name: 'British pound', shortName: 'Pound' },
  { code: 'JPY', symbol: '¥', name: 'Japanese yen', shortName: 'Yen' },
  { code: 'INR', symbol: '₹', name: 'Indian rupee', shortName: 'Rupee' },
  { code: 'KRW', symbol: '₩', name: 'Korean won', shortName: 'Won' },
  { code: 'BRL', symbol: 'R$', name: 'Brazilian real', shortName: 'Real' },
  { code: 'CHF', symbol: 'CHF', name: 'Swiss franc', shortName: 'Franc' },
  { code: 'TRY', symbol: '₺', name: 'Turkish lira', shortName: 'Lira' },
  { code: 'PLN', symbol: 'zł', name: 'Polish złoty', shortName: 'Złoty' },
  { code: 'PHP', symbol: '₱', name: 'Philippine peso', shortName: 'Peso' },
  { code: 'NGN', symbol: '₦', name: 'Nigerian naira', shortName: 'Naira' },
  { code: 'SEK', symbol: 'kr', name: 'Swedish krona', shortName: 'Krona' },
  { code: 'VND', symbol: '₫', name: 'Vietnamese dong', shortName: 'Dong' },
  { code: 'UAH', symbol: '₴', name: 'Ukrainian hryvnia', shortName: 'Hryvnia' },
  { code: 'IDR', symbol: 'Rp', name: 'Indonesian rupiah', shortName: 'Rupiah' },
];

/** Sorted by name. */
const OTHER_CURRENCIES: readonly Currency[] = [
  { code: 'AFN', symbol: '؋', name: 'Afghan afghani' },
  { code: 'DZD', symbol: 'دج', name: 'Algerian dinar' },
  { code: 'ARS', symbol: 'AR$', name: 'Argentine peso' },
  { code: 'AMD', symbol: '֏', name: 'Armenian dram' },
  { code: 'AUD', symbol: 'A$', name: 'Australian dollar' },
  { code: 'AZN', symbol: '₼', name: 'Azerbaijani manat' },
  { code: 'BDT', symbol: '৳', name: 'Bangladeshi taka' },
  { code: 'BOB', symbol: 'Bs', name: 'Bolivian boliviano' },
  { code: 'KHR', symbol: '៛', name: 'Cambodian riel' },
  { code: 'CAD', symbol: 'CA$', name: 'Canadian dollar' },
  { code: 'XAF', symbol: 'FCFA', name: 'Central African CFA franc' },
  { code: 'CLP', symbol: 'CLP$', name: 'Chilean peso' },
  { code: 'CNY', symbol: '¥', name: 'Chinese yuan' },
  { code: 'COP', symbol: 'COL$', name: 'Colombian peso' },
  { code: 'CRC', symbol: '₡', name: 'Costa Rican colón' },
  { code: 'CZK', symbol: 'Kč', name: 'Czech koruna' },
  { code: 'DKK', symbol: 'kr.', name: 'Danish krone' },
  { code: 'DOP', symbol: 'RD$', name: 'Dominican peso' },
  { code: 'EGP', symbol: 'E£', name: 'Egyptian pound' },
  { code: 'ETB', symbol: 'Br', name: 'Ethiopian birr' },
  { code: 'GEL', symbol: '₾', name: 'Georgian lari' },
  { code: 'GHS', symbol: 'GH₵', name: 'Ghanaian cedi' },
  { code: 'GTQ', symbol: 'Q', name: 'Guatemalan quetzal' },
  { code: 'HKD', symbol: 'HK$', name: 'Hong Kong dollar' },
  { code: 'HUF', symbol: 'Ft', name: 'Hungarian forint' },
  { code: 'ISK', symbol: 'kr', name: 'Icelandic króna' },
  { code: 'ILS', symbol: '₪', name: 'Israeli shekel' },
  { code: 'JMD', symbol: 'J$', name: 'Jamaican dollar' },
  { code: 'JOD', symbol: 'د.ا', name: 'Jordanian dinar' },
  { code: 'KZT', symbol: '₸', name: 'Kazakhstani tenge' },
  { code: 'KES', symbol: 'KSh', name: 'Kenyan shilling' },
  { code: 'KWD', symbol: 'د.ك', name: 'Kuwaiti dinar' },
  { code: 'LAK', symbol: '₭', name: 'Lao kip' },
  { code: 'MYR', symbol: 'RM', name: 'Malaysian ringgit' },
  { code: 'MXN', symbol: 'MX$', name: 'Mexican peso' },
  { code: 'MNT', symbol: '₮', name: 'Mongolian tögrög' },
  { code: 'MAD', symbol: 'DH', name: 'Moroccan dirham' },
  { code: 'NPR', symbol: 'रू', name: 'Nepalese rupee' },
  { code: 'TWD', symbol: 'NT$', name: 'New Taiwan dollar' },
  { code: 'NZD', symbol: 'NZ$', name: 'New Zealand dollar' },
  { code: 'NOK', symbol: 'kr', name: 'Norwegian krone' },
  { code: 'PKR', symbol: '₨', name: 'Pakistani rupee' },
  { code: 'PYG', symbol: '₲', name: 'Paraguayan guaraní' },
  { code: 'PEN', symbol: 'S/', name: 'Peruvian sol' },
  { code: 'QAR', symbol: 'ر.ق', name: 'Qatari riyal' },
  { code: 'RON', symbol: 'lei', name: 'Romanian leu' },
  { code: 'RUB', symbol: '₽', name: 'Russian rouble' },
  { code: 'SAR', symbol: 'ر.س', name: 'Saudi riyal' },
  { code: 'RSD', symbol: 'дин', name: 'Serbian dinar' },
  { code: 'SGD', symbol: 'S$', name: 'Singapore dollar' },
  { code: 'ZAR', symbol: 'R', name: 'South African rand' },
  { code: 'LKR', symbol: 'Rs', name: 'Sri Lankan rupee' },
  { code: 'TZS', symbol: 'TSh', name: 'Tanzanian shilling' },
  { code: 'THB', symbol: '฿', name: 'Thai baht' },
  { code: 'AED', symbol: 'د.إ', name: 'UAE dirham' },
  { code: 'UGX', symbol: 'USh', name: 'Ugandan shilling' },
  { code: 'UYU', symbol: '$U', name: 'Uruguayan peso' },
  { code: 'XOF', symbol: 'CFA', name: 'West African CFA franc' },
];

export const CURRENCIES = [...COMMON_CURRENCIES, ...OTHER_CURRENCIES];

/** Returns the currencies whose name, code or symbol matches `query`, common ones first. */
export function searchCurrencies(query: string): Currency[] {
  const terms = parseSearchTerms(query);
  return CURRENCIES.filter(({ code, symbol, name }) =>
    includesAllTerms(foldText(`${code} ${symbol} ${name}`), terms),
  );
}
