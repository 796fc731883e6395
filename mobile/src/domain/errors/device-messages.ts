import { t } from '@/i18n';

export const DEVICE_MESSAGES = {
  offline: () => t('No connection. Try again when you are back online.'),
  storage_full: () => t("This phone's storage is full. Free some space and try again."),
  out_of_memory: () => t('This phone is short of memory. Close some apps and try again.'),
  newer_database: () =>
    t('Your papers were saved by a newer Paperpeti. Update the app to open them.'),
  no_biometrics: () =>
    t("App lock needs a fingerprint or face. Set one up in your phone's settings first."),
  wipe_unconfirmed: ({ word }: { word: string }) => t('Type {word} to go on.', { word }),
  no_store: () =>
    t(
      'Premium cannot be bought in this version, as it is not connected to an app store. Look for an update.',
    ),
  payment_declined: () =>
    t('The store declined the payment. Check your payment method and try again.'),
  no_subscription: () => t('Your store account has no Paperpeti subscription to restore.'),
};
