import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { useToast } from '../components/Toast';
import { type Destination, HoldingProvider, SwitchHoldingContext } from '../hooks/HoldingProvider';
import { useObservable } from '../hooks/useObservable';
import { UserProvider, useUser } from '../hooks/UserProvider';
import { describeReport } from '../i18n/sync';
import { useWording } from '../i18n/wording';
import { SignInScreen } from '../screens/SignInScreen';
import { useServices } from '../services/services';
import { FONT_FILES } from '../theme/fonts';
import { HoldingStack, PickerStack } from './Stacks';

/** Sign-in, then the holding picker, then one holding. */
export function Root(): ReactNode {
  const session = useObservable(useServices().account.state, (state) => state.session);
  // Only the screens wait for the fonts, so that the database opens meanwhile.
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const whenReady = (screen: ReactNode): ReactNode =>
    (hasFonts || fontError) && <FirstScreen>{screen}</FirstScreen>;

  if (session === undefined) return null;
  if (session === null) return whenReady(<SignInScreen />);
  return (
    <UserProvider key={session.subject} session={session}>
      {whenReady(<SignedIn />)}
    </UserProvider>
  );
}

function FirstScreen({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  useEffect(() => hideSplash(), []);
  return children;
}

function SignedIn(): ReactNode {
  const [destination, setDestination] = useState<Destination>(null);
  useBadNewsToast();
  return (
    <SwitchHoldingContext value={setDestination}>
      {destination ? (
        <HoldingProvider key={destination.holding.id} holding={destination.holding}>
          <HoldingStack openAction={destination.localId} />
        </HoldingProvider>
      ) : (
        <PickerStack />
      )}
    </SwitchHoldingContext>
  );
}

/** A sync that nobody asked for is silent, unless it ends in a refusal or a conflict. */
function useBadNewsToast(): void {
  const wording = useWording();
  const toast = useToast();
  const { status } = useUser().workspace.engine;
  useEffect(
    () =>
      status.subscribe(({ progress, last }) => {
        if (!progress && last && last.refused + last.conflict > 0)
          toast(describeReport(wording, last));
      }),
    [status, toast, wording]
  );
}
