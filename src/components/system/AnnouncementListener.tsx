import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildCallSentence,
  buildJoinSentence,
  createAnnouncementQueue,
  createEventFilter,
  SPEECH_LANGUAGE_TAGS,
} from '../../../common/announcements';
import { formatDate, formatTime, joinDetails } from '../../../common/format';
import { useAdapters, type SoundName } from '../../adapters';
import { boardApi, type BoardEvent, type BoardSnapshot } from '../../api/board';
import { selectSignedInUserId } from '../../features/auth';
import { selectPreferences } from '../../features/preferences';
import { i18n } from '../../i18n';
import { useAppSelector } from '../../store';
import { showToast } from '../toast';

function showBookingToast({ name, start }: BoardEvent, timeZone: string): void {
  const time = start
    ? [formatDate(start, timeZone, i18n.language, 'short'), formatTime(start, timeZone)]
    : [];
  showToast({
    tone: 'booking',
    icon: CalendarPlus,
    title: i18n.t('agenda.alert'),
    message: joinDetails(name, ...time),
  });
}

function BusinessAnnouncer({ board }: { board: BoardSnapshot }): null {
  const { speech, soundPlayer } = useAdapters();
  const language = useTranslation().i18n.language === 'en' ? 'en' : 'pt-BR';
  const { isJoinSoundOn, isJoinerNameSpoken } = useAppSelector(selectPreferences);
  const filterNewEvents = useMemo(() => createEventFilter(), []);
  const queue = useMemo(() => createAnnouncementQueue(() => speech.stop()), [speech]);

  const announceEvent = useEffectEvent((event: BoardEvent) => {
    const playSound = (soundName: SoundName) => queue.enqueue(() => soundPlayer.play(soundName));
    const speakText = (text: string) =>
      queue.enqueue(() => speech.speak(text, SPEECH_LANGUAGE_TAGS[language]));

    switch (event.type) {
      case 'booking':
        if (isJoinSoundOn) {
          playSound('booking');
        }
        showBookingToast(event, board.business.timezone);
        break;
      case 'join':
        if (isJoinSoundOn) {
          playSound('join');
        }
        if (isJoinerNameSpoken) {
          speakText(buildJoinSentence(event.name, language));
        }
        break;
      case 'call':
      case 'recall':
        if (board.business.voiceOn && event.code) {
          const queueName = board.queues.length > 1 ? event.queueName : null;
          playSound('call');
          speakText(buildCallSentence({ ...event, code: event.code, queueName }, language));
        }
        break;
    }
  });

  useEffect(() => {
    for (const event of filterNewEvents(board)) {
      announceEvent(event);
    }
  }, [board, filterNewEvents]);

  useEffect(() => () => queue.clear(), [queue]);

  return null;
}

/** Plays and speaks joins, bookings and calls, whichever screen is open. Mount it once. */
export function AnnouncementListener() {
  const userId = useAppSelector(selectSignedInUserId);
  const board = boardApi.endpoints.getBoard.useQueryState().currentData;
  // Event sequences are comparable only within one business.
  return userId && board ? <BusinessAnnouncer key={board.business.id} board={board} /> : null;
}
