import { Card } from '@/components/ui/card';
import { Point } from '@/components/ui/point';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { WHERE_DOCUMENTS_GO, WHO_KEEPS_THE_LINK } from '@/constants/drives';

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
            detail="They are left out of Google and iCloud backups and of transfers to a new phone. So a lost phone means lost papers, unless you back up or save them to a file."
          />
          <Point
            icon="eye-off-outline"
            title="No tracking"
            detail="There are no ads and no analytics. The network is used only for signing in, backup, restore and buying Premium."
          />
          <Point icon="server-outline" title="If you use backup" detail={WHERE_DOCUMENTS_GO} />
          <Point
            icon="lock-closed-outline"
            title="The link to your drive"
            detail={WHO_KEEPS_THE_LINK}
          />
          <Point
            icon="person-circle-outline"
            title="What our server sees"
            detail="It keeps your email address and a one-way hash of your password. It sees the password itself whenever you enter it, and makes the key without keeping it. Someone who controlled our server at that moment, or who guessed your password, could open the link."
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
