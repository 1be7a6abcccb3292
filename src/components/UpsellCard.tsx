import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassroomResponse } from '@/api/generated';
import { useFormatter } from '@/hooks/useFormatter';
import { toIsoDate } from '@/lib/dates';
import { getFirstName } from '@/lib/text';
import { useRequestClassroomAccess } from '@/queries/classrooms';
import { useOffers, usePurchaseOffer, useSyncRenewal } from '@/queries/subscriptions';
import type { Offer } from '@/services/billing';
import { radii, sizes } from '@/theme';

import { RestorePurchasesButton } from './RestorePurchasesButton';
import {
  Button,
  Card,
  Column,
  ErrorNotice,
  IconTile,
  Notice,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
} from './ui';

function OfferButtons({ offers, isRenewal }: { offers: Offer[]; isRenewal: boolean }): ReactNode {
  const { t } = useTranslation();
  const purchaseOffer = usePurchaseOffer();
  return (
    <Column gap="sm">
      <ErrorNotice error={purchaseOffer.error} />
      {offers.map((offer, index) => {
        const price = t(`upsell.prices.${offer.period}`, { price: offer.priceLabel });
        const action = isRenewal ? t('upsell.renew') : t('upsell.subscribe');
        const isChosen = purchaseOffer.variables?.id === offer.id;
        return (
          <Button
            key={offer.id}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={index === 0 ? `${action} · ${price}` : price}
            isBusy={purchaseOffer.isPending && isChosen}
            disabled={purchaseOffer.isPending && !isChosen}
            onPress={() => purchaseOffer.mutate(offer)}
          />
        );
      })}
      <Text variant="secondary" color="muted" align="center">
        {t('upsell.renewalTerms')}
      </Text>
    </Column>
  );
}

function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Row wrap gap="none" justify="center">
      <Button
        variant="text"
        size="small"
        label={t('terms.title')}
        onPress={() => navigate('Terms')}
      />
      <Button
        variant="text"
        size="small"
        label={t('privacy.title')}
        onPress={() => navigate('Privacy')}
      />
    </Row>
  );
}

/** The ways to get access to a classroom: the store's offers, a restore, or asking the coach. */
export function UpsellCard({ classroom }: { classroom: ClassroomResponse }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { coach, accessEndsAt, hasRequestedAccess } = classroom;
  const offersQuery = useOffers(coach.id);
  const requestAccess = useRequestClassroomAccess();
  const { mutate: syncRenewal } = useSyncRenewal(coach.id);
  const offers = offersQuery.data ?? [];
  const hasNoOffers = offers.length === 0 && !offersQuery.isLoading;
  const endDate = accessEndsAt && formatter.formatDate(toIsoDate(accessEndsAt), 'monthDay');
  const name = getFirstName(coach.displayName);

  useEffect(() => syncRenewal(), [syncRenewal]);

  const requestButton = !hasRequestedAccess && (
    <Button
      variant={hasNoOffers ? 'primary' : 'text'}
      size={hasNoOffers ? 'large' : 'small'}
      label={t('upsell.ask')}
      isBusy={requestAccess.isPending}
      onPress={() => requestAccess.mutate({ path: { coachId: coach.id } })}
    />
  );

  return (
    <Card highlighted gap="none">
      <Column gap="md">
        <Row gap="md">
          <IconTile name="lock-closed" color="xp" />
          <Column flex>
            <Text role="heading" variant="section">
              {endDate ? t('upsell.endedTitle', { date: endDate }) : t('upsell.title', { name })}
            </Text>
            <Text variant="secondary" color="muted">
              {endDate ? t('upsell.endedMessage') : t('upsell.message')}
            </Text>
          </Column>
        </Row>
        {offersQuery.isLoading && (
          <Skeleton>
            <SkeletonBlock height={sizes.button} radius={radii.card} />
          </Skeleton>
        )}
        {offersQuery.isError && (
          <Notice
            tone="warning"
            message={t('upsell.offersFailed')}
            action={{ label: t('common.tryAgain'), onPress: () => offersQuery.refetch() }}
          />
        )}
        {offers.length > 0 && <OfferButtons offers={offers} isRenewal={endDate !== null} />}
        <ErrorNotice error={requestAccess.error} />
        {hasRequestedAccess && <Notice tone="success" message={t('upsell.requested', { name })} />}
        {hasNoOffers && requestButton}
      </Column>
      <Row wrap gap="none" justify="center">
        <RestorePurchasesButton variant="text" size="small" />
        {!hasNoOffers && requestButton}
      </Row>
      <LegalLinks />
    </Card>
  );
}
