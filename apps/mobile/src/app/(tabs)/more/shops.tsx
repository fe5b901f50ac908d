import { SHOP_QUERY_LENGTH } from '@modem/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { IconButton } from '@/components/IconButton';
import { ShopResults } from '@/components/more/ShopResults';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useShops } from '@/hooks/more/useContent';

export default function ShopsScreen(): ReactElement {
  const { t } = useTranslation('more');
  const [text, setText] = useState('');
  const query = useShops(text);

  return (
    <Screen title={t('shops.title')} onRefresh={query.refetch}>
      <TextField
        hideLabel
        icon="search"
        label={t('shops.search')}
        placeholder={t('shops.search')}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={SHOP_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        trailing={
          text !== '' && (
            <IconButton plain icon="close" label={t('shops.clear')} onPress={() => setText('')} />
          )
        }
      />
      <QueryState query={query}>
        {(shops) => <ShopResults shops={shops} onChooseTown={setText} />}
      </QueryState>
    </Screen>
  );
}
