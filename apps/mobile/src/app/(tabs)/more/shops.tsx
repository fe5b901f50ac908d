import { SHOP_QUERY_LENGTH } from '@modem/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { ShopResults } from '@/components/more/ShopResults';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useShops } from '@/hooks/more/useContent';

export default function ShopsScreen(): ReactElement {
  const { t } = useTranslation('more');
  const [text, setText] = useState('');
  const query = useShops(text);

  return (
    <Screen title={t('shops.title')} onRefresh={query.refetch}>
      <SearchField
        label={t('shops.search')}
        clearLabel={t('shops.clear')}
        maxLength={SHOP_QUERY_LENGTH}
        value={text}
        onChange={setText}
      />
      <QueryState query={query}>
        {(shops) => <ShopResults shops={shops} onChooseTown={setText} />}
      </QueryState>
    </Screen>
  );
}
