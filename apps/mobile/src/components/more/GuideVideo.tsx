import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVisible } from '@/hooks/useVisible';
import { radius } from '@/theme';
import { Banner } from '../Banner';

const BUNDLED: Record<string, number> = {
  'modem-placement': require('../../../assets/modem-placement.mp4'),
};

export function GuideVideo({ video, title }: { video: string; title: string }): ReactElement {
  const { t } = useTranslation('more');
  const player = useVideoPlayer(BUNDLED[video] ?? video);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const visible = useVisible();

  useEffect(() => {
    if (!visible) player.pause();
  }, [visible, player]);

  if (status === 'error') return <Banner tone="warn" message={t('guides.videoFailed')} />;
  return (
    <View role="group" aria-label={t('guides.videoOf', { title })} style={styles.frame}>
      <VideoView player={player} nativeControls playsInline style={styles.video} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  video: { width: '100%', height: '100%' },
});
