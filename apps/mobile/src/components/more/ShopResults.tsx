import { type Shop, SHOP_RESULT_LIMIT } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openLink, openPlace } from '@/services/platform/links';
import { EmptyState } from '../EmptyState';
import { Group } from '../Group';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { townsOf } from './map/camera';
import { ShopMap } from './map/ShopMap';

interface ShopResultsProps {
  shops: Shop[];
  onChooseTown: (city: string) => void;
}

export function ShopResults({ shops, onChooseTown }: ShopResultsProps): ReactElement {
  const { t } = useTranslation('more');
  if (shops.length === 0) {
    return <EmptyState icon="storefront" title={t('shops.none')} message={t('shops.noneAdvice')} />;
  }
  return (
    <>
      <ShopMap towns={townsOf(shops)} onChoose={onChooseTown} />
      <Group
        title={t('shops.count', { count: shops.length })}
        footer={shops.length === SHOP_RESULT_LIMIT ? t('shops.narrow') : undefined}
      >
        {shops.map((shop) => (
          <ShopRow key={shop.id} shop={shop} />
        ))}
      </Group>
    </>
  );
}

function ShopRow({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('more');
  const { name, address, postcode, city, hours, phone } = shop;
  return (
    <Row
      title={name}
      subtitle={[`${address}, ${postcode} ${city}`, hours].filter(Boolean).join('\n')}
      trailing={
        <>
          {phone && (
            <IconButton
              icon="call"
              tone="accent"
              label={t('shops.call', { name })}
              onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
            />
          )}
          <IconButton
            icon="directions"
            tone="accent"
            label={t('shops.directions', { name })}
            onPress={() => openPlace(shop)}
          />
        </>
      }
    />
  );
}
