import type { Recall } from '@consumer-safety/core/content/item';
import { printedBarcode } from '@consumer-safety/core/values/barcode';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { formatDay } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { Facts } from '../../ui/facts.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Block, Column, Row, Section } from '../../ui/layout.tsx';
import { LongText } from '../../ui/long-text.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { dotted } from '../content/describe.ts';
import { CarCentreButton } from './car-centre-button.tsx';
import { RecallPicture } from './recall-picture.tsx';
import { strings } from './strings.ts';

const NAMED_COUNTRIES = ['KR', 'US', 'CA', 'EU', 'GB', 'FR', 'AU'] as const;

function Credited({ by, text }: { by: string; text: string }): ReactNode {
  return (
    <Column gap={2}>
      <Text variant="caption" color="muted">
        {by}
      </Text>
      <LongText text={text} />
    </Column>
  );
}

export function RecallDetail({ recall }: { recall: Recall }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const tone = recall.withdrawn ? 'neutral' : 'danger';
  const ink = recall.withdrawn ? 'muted' : 'danger';
  const country = NAMED_COUNTRIES.find((code) => code === recall.country);
  return (
    <>
      {recall.withdrawn && <Notice tone="accent" text={t('withdrawn')} />}
      <Block tone={tone}>
        <Row>
          <Icon glyph={TriangleAlert} size={20} color={ink} />
          <Text strong color={ink} level={3}>
            {dotted(t('hazard'), recall.severity && t(recall.severity))}
          </Text>
        </Row>
        <LongText text={recall.hazard ?? t('noHazard')} />
      </Block>
      <Section title={t('whatToDo')}>
        {recall.remedy && <Credited by={t('remedy')} text={recall.remedy} />}
        {!recall.withdrawn && (
          <Credited
            by={t('general')}
            text={[t(recall.category), recall.scope === 'overseas' ? t('abroad') : []].flat().join(' ')}
          />
        )}
        {recall.category === 'vehicles' && <CarCentreButton />}
      </Section>
      <Section title={t('covered')}>
        {recall.imageUrl && <RecallPicture key={recall.imageUrl} recall={recall} />}
        <Facts
          facts={[
            [t('product'), recall.productName],
            [t('maker'), recall.maker],
            [t('model'), recall.modelOrLot],
            [t('barcodes'), recall.barcodes?.map(printedBarcode).join(', ')],
            [t('otherCodes'), recall.otherCodes?.join(', ')],
            [t('certNumbers'), recall.certNumbers?.join(', ')],
            [t('started'), recall.startedAt && formatDay(recall.startedAt, language)],
            [t('issuedIn'), dotted(vocabulary.t(recall.scope), country ? t(country) : recall.country)],
          ]}
        />
      </Section>
      {recall.body !== '' && (
        <Section title={t('more')}>
          <LongText text={recall.body} />
        </Section>
      )}
    </>
  );
}
