import { confirmReads } from '@consumer-safety/core/check/confirm-reads';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { tap } from '../../platform/haptics.ts';
import { IS_SECURE_CONTEXT } from '../../platform/offline-shell';
import { loadCamera } from '../../platform/scanner/load-camera.ts';
import type { CameraProblem, CameraProps } from '../../platform/scanner/scanner.types.ts';
import { openSystemSettings } from '../../platform/system-settings.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, themedStyles, useStyles } from '../../ui/theme.ts';
import { strings } from './strings.ts';

export function Scanner({ onCode }: { onCode(code: string): void }): ReactNode {
  const t = strings.useT();
  const styles = useStyles(sheet);
  const [Camera, setCamera] = useState<ComponentType<CameraProps>>();
  const [problem, setProblem] = useState<CameraProblem>();
  const [{ hasTorch }, setAbilities] = useState({ hasTorch: false });
  const [torch, setTorch] = useState(false);
  const [confirm] = useState(confirmReads);

  useEffect(() => {
    loadCamera().then(
      (loaded) => setCamera(() => loaded),
      () => setProblem('unavailable'),
    );
  }, []);

  function onRead(texts: string[]): void {
    const code = confirm(texts);
    if (!code) return;
    tap();
    onCode(code);
  }

  return (
    <Column gap={8}>
      {/* Stays mounted behind a refusal, to notice when it is lifted. */}
      <View style={[styles.view, problem && styles.hidden]}>
        {Camera && <Camera torch={torch} onRead={onRead} onReady={setAbilities} onProblem={setProblem} />}
        <View style={styles.frame} />
        {hasTorch && (
          <IconButton
            glyph={Flashlight}
            filled={torch}
            label={t(torch ? 'torchOff' : 'torchOn')}
            style={styles.torch}
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
      {problem ? (
        <Notice glyph={CameraOff} text={t(IS_SECURE_CONTEXT ? problem : 'needsHttps')}>
          {problem === 'denied' && openSystemSettings && (
            <Button small kind="tinted" label={t('openSettings')} onPress={openSystemSettings} />
          )}
        </Notice>
      ) : (
        <Text variant="detail" color="muted" centered>
          {t('aim')}
        </Text>
      )}
    </Column>
  );
}

const sheet = themedStyles((colors) => ({
  view: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.block,
    backgroundColor: colors.scrim,
  },
  hidden: { display: 'none' },
  frame: { width: '72%', height: '52%', borderWidth: 3, borderRadius: RADIUS.control, borderColor: colors.accentSoft },
  torch: { position: 'absolute', right: 8, bottom: 8, backgroundColor: colors.ground },
}));
