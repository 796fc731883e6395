import { Card } from '@/components/ui/card';
import { Point } from '@/components/ui/point';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { whereDocumentsGo, whoKeepsTheLink } from '@/constants/drives';
import { t } from '@/i18n';

export function PrivacyScreen() {
  return (
    <PushedScreen title={t('Privacy')}>
      <ScrollBody>
        <Card>
          <Point
            icon="phone-portrait-outline"
            title={t('Your papers stay on this phone')}
            detail={t(
              "Photos and details are kept in Paperpeti's private storage. They are not added to your gallery.",
            )}
          />
          <Point
            icon="cloud-offline-outline"
            title={t('No silent copies')}
            detail={t(
              'They are left out of Google and iCloud backups and of transfers to a new phone. So a lost phone means lost papers, unless you back up or save them to a file.',
            )}
          />
          <Point
            icon="eye-off-outline"
            title={t('No tracking')}
            detail={t(
              'There are no ads and no analytics. The network is used only for signing in, backup, restore and buying Premium.',
            )}
          />
          <Point icon="server-outline" title={t('If you use backup')} detail={whereDocumentsGo()} />
          <Point
            icon="lock-closed-outline"
            title={t('The link to your drive')}
            detail={whoKeepsTheLink()}
          />
          <Point
            icon="person-circle-outline"
            title={t('What our server sees')}
            detail={t(
              'It keeps your email address and a one-way hash of your password. It sees the password itself whenever you enter it, and makes the key without keeping it. Someone who controlled our server at that moment, or who guessed your password, could open the link.',
            )}
          />
          <Point
            icon="key-outline"
            title={t('Permissions')}
            detail={t(
              'The camera is for photographing pages, contacts for the one person you link, and notifications for reminders. Each is asked for when you first need it.',
            )}
          />
        </Card>
      </ScrollBody>
    </PushedScreen>
  );
}
