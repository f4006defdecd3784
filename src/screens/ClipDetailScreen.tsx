import { useEffect } from 'react';
import { ClipDetail } from '../components/board/ClipDetail';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { useClips } from '../hooks/useClips';
import type { ScreenProps } from '../types/navigation';

export function ClipDetailScreen({
  navigation,
  route,
}: ScreenProps<'ClipDetail'>) {
  // The Board below has loaded the clips, so a missing one has just been deleted.
  const clip = useClips().data?.find(({ id }) => id === route.params.clipId);

  useEffect(() => {
    if (!clip) {
      navigation.goBack();
    }
  }, [clip, navigation]);

  return (
    <Screen>
      <Header title="Clip" />
      {clip && <ClipDetail clip={clip} />}
    </Screen>
  );
}
