import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/display/AppText';
import SearchField from '../../../components/fields/SearchField';
import Section from '../../../components/layout/Section';
import Sheet from '../../../components/overlays/Sheet';
import { useAppStore } from '../../../context/StoreContext';
import { searchCurrencies } from '../../../domain/settings/currencies';
import CommonCurrencyGrid from './CommonCurrencyGrid';
import CurrencyRow from './CurrencyRow';
import CurrencySample from './CurrencySample';
import CustomSymbolField from './CustomSymbolField';

export default function CurrencySheet() {
  const selectedSymbol = useAppStore(state => state.settings.currencySymbol);
  const updateSettings = useAppStore(state => state.updateSettings);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const currencies = searchCurrencies(query);
  const hasMatches = currencies.length > 0;

  function selectSymbol(currencySymbol: string) {
    updateSettings({ currencySymbol });
  }

  return (
    <Sheet title="Currency" header={<CurrencySample />}>
      <SearchField
        label="Search currencies"
        placeholder="Name or code"
        value={query}
        onChangeText={setQuery}
      />
      {!isSearching && (
        <CommonCurrencyGrid
          selectedSymbol={selectedSymbol}
          onSelect={selectSymbol}
        />
      )}
      {!hasMatches && (
        <AppText color="onSurfaceVariant" align="center">
          No matches. You can enter any symbol below.
        </AppText>
      )}
      {(!isSearching || !hasMatches) && (
        <CustomSymbolField onSelect={selectSymbol} />
      )}
      {hasMatches && (
        <Section title={isSearching ? 'Matches' : 'All currencies'}>
          <View>
            {currencies.map(currency => (
              <CurrencyRow
                key={currency.code}
                currency={currency}
                isSelected={currency.symbol === selectedSymbol}
                onPress={() => selectSymbol(currency.symbol)}
              />
            ))}
          </View>
        </Section>
      )}
    </Sheet>
  );
}
