import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isPurchaseBusy, type PurchaseStatus } from '../../store/purchase-slice';
import { buyUpgrade, restorePurchase } from '../../store/purchase-thunks';
import { usePrice } from './use-price';

function PurchaseNotice({ status }: { status: PurchaseStatus }) {
  const { t } = useLocalization();
  if (status === 'idle' || isPurchaseBusy(status)) return null;
  const isFailure = status === 'failed' || status === 'unreachable' || status === 'saveFailed';
  return <Notice kind={isFailure ? 'warning' : 'info'} message={t(`upgrade.${status}`)} />;
}

export function PurchaseControls() {
  const { t, labels } = useLocalization();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.purchase.status);
  const { price, reloadPrice } = usePrice();
  const isUnreachable = price.status === 'unreachable';

  function getBuyLabel() {
    if (status === 'purchasing') return t('upgrade.purchasing');
    return price.status === 'ready'
      ? t('upgrade.buy', { price: price.text })
      : t('upgrade.priceLoading');
  }

  return (
    <>
      <PurchaseNotice status={status === 'idle' && isUnreachable ? 'unreachable' : status} />
      {isUnreachable ? (
        <Button isLarge label={labels.retry} onPress={reloadPrice} />
      ) : (
        <Button
          isLarge
          label={getBuyLabel()}
          isBusy={price.status === 'loading' || status === 'purchasing'}
          isDisabled={status === 'restoring'}
          onPress={() => dispatch(buyUpgrade())}
        />
      )}
      <Button
        variant="plain"
        label={status === 'restoring' ? t('upgrade.restoring') : t('upgrade.restore')}
        isBusy={status === 'restoring'}
        isDisabled={status === 'purchasing'}
        onPress={() => dispatch(restorePurchase())}
      />
    </>
  );
}
