import { Card } from '@/components/ui/card';
import { Point } from '@/components/ui/point';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { WHO_KEEPS_THE_LINK } from '@/constants/drives';

export function PrivacyScreen() {
  return (
    <PushedScreen title="Privacy">
      <ScrollBody>
        <Card>
          <Point
            icon="phone-portrait-outline"
            title="Your papers stay on this phone"
            detail="Photos and details are kept in Paperpeti's private storage. They are not added to your gallery."
          />
          <Point
            icon="cloud-offline-outline"
            title="No silent copies"
            detail="They are left out of Google and iCloud backups and of transfers to a new phone. So a lost phone means lost papers, unless backup is on."
          />
          <Point
            icon="eye-off-outline"
            title="No tracking"
            detail="There are no ads and no analytics. The network is used only for signing in, backup, restore and buying Premium."
          />
          <Point
            icon="server-outline"
            title="If you use backup"
            detail={`Your account is an email address and a password. ${WHO_KEEPS_THE_LINK}`}
          />
          <Point
            icon="key-outline"
            title="Permissions"
            detail="The camera is for photographing pages, contacts for the one person you link, and notifications for reminders. Each is asked for when you first need it."
          />
        </Card>
      </ScrollBody>
    </PushedScreen>
  );
}
