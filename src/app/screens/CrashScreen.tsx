import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {FallbackProps} from 'react-error-boundary';
import {ScrollView} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {useServices} from '@/shared/services/context';
import {useSession} from '@/shared/session/session';
import {EmptyState} from '@/shared/ui/EmptyState';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {backend} = useServices();
  const signedIn = useSession(session => session.user !== undefined);
  return (
    <ScrollView
      className="bg-header"
      contentContainerClassName="grow justify-center px-4 py-16">
      <Card>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="Something went wrong"
          text="Your shipments are safe.">
          <Button label="Try again" onPress={resetErrorBoundary} />
          {/* Sign-out clears the cache, which may be causing the error. */}
          {signedIn && (
            <Button
              variant="link"
              label="Sign in afresh"
              onPress={backend.signOut}
            />
          )}
        </EmptyState>
      </Card>
    </ScrollView>
  );
}
