import { useEffect, useMemo } from 'react';

import { SPEECH_LANGUAGE_TAGS } from '../../../../common/announcements';
import { createCallAnnouncer, type TvSnapshot } from '../../../../common/display';
import { useAdapters } from '../../../adapters';
import { getCurrentLanguage } from '../../../i18n';

export function useCallAnnouncer(snapshot: TvSnapshot): void {
  const { speech, soundPlayer } = useAdapters();
  const announcer = useMemo(() => {
    const language = getCurrentLanguage();
    const output = {
      playChime: () => soundPlayer.play('call'),
      speakText: (text: string) => speech.speak(text, SPEECH_LANGUAGE_TAGS[language]),
      stopPlayback: () => speech.stop(),
    };
    return createCallAnnouncer(output, language);
  }, [speech, soundPlayer]);

  useEffect(() => announcer.announceCalls(snapshot), [announcer, snapshot]);
  useEffect(() => announcer.stop, [announcer]);
}
