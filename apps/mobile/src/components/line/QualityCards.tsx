import {
  cellLegs,
  copperFigures,
  isLinkLost,
  lightFigures,
  type LineFacts,
  type LineFigure,
  type LineReading,
} from '@modem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Text } from '../Text';
import { FigureScale } from './FigureScale';
import { GradedFigure } from './GradedFigure';

/** The graded figures first, each over its scale. */
function FigureList({ figures }: { figures: LineFigure[] }): ReactElement {
  const ordered = [...figures].sort((a, b) => Number(!a.grade) - Number(!b.grade));
  return (
    <View>
      {ordered.map((figure) => (
        <View key={figure.id}>
          <GradedFigure figure={figure} />
          <FigureScale figure={figure} />
        </View>
      ))}
    </View>
  );
}

/** What the modem reports of its signal: copper, light, or each of its 4G and 5G connections. */
export function QualityCards({ line, facts }: { line: LineReading; facts: LineFacts }): ReactNode {
  const { t } = useTranslation('line');
  const copper = copperFigures(line, facts).filter(({ id }) => !id.startsWith('sync'));
  const light = lightFigures(line);
  const legs = cellLegs(line);

  if (!copper.length && !light.length && !legs.length) {
    return isLinkLost(line) ? null : (
      <Card title={t('quality.title')} icon="graphic-eq">
        <Text muted>{t('quality.none')}</Text>
      </Card>
    );
  }
  return (
    <>
      {copper.length > 0 && (
        <Card title={t('quality.title')} icon="graphic-eq">
          <FigureList figures={copper} />
        </Card>
      )}
      {light.length > 0 && (
        <Card title={t('quality.light')} icon="flare">
          <FigureList figures={light} />
        </Card>
      )}
      {legs.map(({ generation, bands, figures }, index) => (
        <Card
          key={generation}
          title={generation ? t('quality.generation', { generation }) : t('quality.cell')}
          icon="cell-tower"
          accessory={
            bands.length > 0 && <Badge label={t('quality.band', { band: bands.join(' + ') })} />
          }
        >
          <FigureList figures={figures} />
          {index === 0 && line.antenna && (
            <Text variant="caption" muted>
              {t(`quality.antenna.${line.antenna}`)}
            </Text>
          )}
        </Card>
      ))}
    </>
  );
}
