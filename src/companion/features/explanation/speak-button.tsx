import { useEffect, useState } from 'react';

import { useAppContext } from '../../app-context';
import { Button } from '../../components/button';
import { useLocalization } from '../../i18n/use-localization';

/** Renders nothing on a device without a Thai voice. Speech stops when it unmounts. */
export function SpeakButton({ text, isIconOnly }: { text: string; isIconOnly?: boolean }) {
  const { speech } = useAppContext();
  const { labels } = useLocalization();
  const [hasVoice, setHasVoice] = useState(false);

  useEffect(() => {
    speech.hasThaiVoice().then(setHasVoice, () => setHasVoice(false));
    return () => speech.stop();
  }, [speech]);

  if (!hasVoice) return null;
  return (
    <Button
      variant="tinted"
      icon="speaker"
      isIconOnly={isIconOnly}
      label={labels.speak}
      onPress={() => speech.speak(text)}
    />
  );
}
