import { useState } from 'react';
import { useMatchingProducts } from '@/api/products';
import { Panel, Field, Screen } from '@/components/base';
import { Disclaimer } from '@/components/domain/Disclaimer';
import { ProductRow } from '@/components/domain/ProductRow';
import { EmptyView, OfflineBanner, QueryStates } from '@/components/state';
import { useSettled } from '@/hooks/useSettled';
import type { ScreenProps } from '@/navigation/types';

function Results({
  words,
  navigation,
}: { words: string } & Pick<ScreenProps<'ProductSearch'>, 'navigation'>) {
  const search = useMatchingProducts(words);
  return (
    <QueryStates query={search}>
      {(products) =>
        products.length === 0 ? (
          <EmptyView
            icon="flask-outline"
            title="No product found"
            message="Check the spelling, or be the first to score it."
            action={{ label: 'Scan its label', onPress: navigation.goBack }}
          />
        ) : (
          <>
            <Panel gap="lg">
              {products.map((product) => (
                <ProductRow
                  key={product.id}
                  product={product}
                  score={product}
                  onPress={() => navigation.navigate('Product', { productId: product.id })}
                />
              ))}
            </Panel>
            <Disclaimer />
          </>
        )
      }
    </QueryStates>
  );
}

export function ProductSearchScreen({ navigation }: ScreenProps<'ProductSearch'>) {
  const [text, setText] = useState('');
  const words = useSettled(text.trim());
  return (
    <Screen title="Search products">
      <Field
        autoFocus
        hideLabel
        label="Brand or product name"
        placeholder="Brand or product name"
        icon="search-outline"
        inputMode="search"
        enterKeyHint="search"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <OfflineBanner message="Only the products on this phone are searched." />
      {words ? (
        <Results words={words} navigation={navigation} />
      ) : (
        <EmptyView
          icon="search-outline"
          title="Someone may have scored it already"
          message="Opening a product from here does not use a scan."
        />
      )}
    </Screen>
  );
}
