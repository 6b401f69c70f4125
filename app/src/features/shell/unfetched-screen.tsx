import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/platform/network';
import { useReload } from '@/platform/use-reload';
import { BackButton } from '@/ui/back-button';
import { goBack } from '@/ui/go-back';
import { Loaded } from '@/ui/loading/loaded';
import { Spinner } from '@/ui/loading/spinner';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/tokens';

/**
 * Stands for a screen whose code a browser could not fetch, being offline or older than the last deploy.
 * The router keeps such a failure for as long as the page lives, so only a reload mends it.
 */
export function UnfetchedScreen({ error }: { error: Error }): ReactNode {
  const online = useOnline();
  // A tab stays mounted under a film, which must play on.
  const { failing, reload } = useReload(useIsFocused() && online);
  return (
    <Screen>
      <BackButton style={styles.back} onPress={() => goBack()} />
      <Loaded
        query={{ data: undefined, error: failing && error, refetch: reload }}
        skeleton={
          <View style={styles.centred}>
            <Spinner large />
          </View>
        }
      >
        {() => null}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', margin: space.xs },
  centred: { flex: 1, justifyContent: 'center' },
});
