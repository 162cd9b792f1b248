import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getDestinationScale,
  getQueueLabel,
  type TvCall,
  type TvSnapshot,
} from '../../../../common/display';
import { joinDetails } from '../../../../common/format';
import { useAdapters } from '../../../adapters';
import { Icon } from '../../../components';
import { useTheme } from '../../../theme';
import { TvText, UnitContext } from './scale';

function CallDetails({ call, queueLabel }: { call: TvCall; queueLabel?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useContext(UnitContext);
  const caption = t(call.state === 'called' ? 'display.tv.callingNow' : 'display.tv.inService');
  const scale = getDestinationScale(call);
  const pillStyle = {
    paddingHorizontal: 1.4 * unit,
    paddingVertical: 0.4 * unit,
    borderRadius: 1.2 * unit,
    backgroundColor: colors.onHeader,
  };
  return (
    <>
      <TvText
        variant="section"
        size={1.5}
        weight="800"
        color="onHeader"
        isCentered
        numberOfLines={2}
      >
        {joinDetails(caption, queueLabel)}
      </TvText>
      <TvText size={12} color="onHeader" isCentered adjustsFontSizeToFit>
        {call.code}
      </TvText>
      <View style={[styles.destination, { gap: unit }]}>
        {!!call.name && (
          <TvText size={3.2 * scale} color="onHeader" style={styles.name}>
            {call.name}
          </TvText>
        )}
        <View>
          <Icon icon={ArrowRight} color="onHeader" size={2.75 * scale * unit} />
        </View>
        <View style={[styles.servicePoint, pillStyle]}>
          <TvText size={2.7 * scale} color="headerAccent" isCentered numberOfLines={3}>
            {call.servicePointName}
          </TvText>
        </View>
      </View>
    </>
  );
}

export function CurrentCall({ snapshot }: { snapshot: TvSnapshot }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Gradient } = useAdapters();
  const unit = useContext(UnitContext);
  const call = snapshot.currentCall;
  return (
    <Gradient
      colors={colors.headerGradient}
      style={[styles.hero, { borderRadius: 2 * unit, paddingHorizontal: 2 * unit }]}
    >
      {call ? (
        <CallDetails call={call} queueLabel={getQueueLabel(snapshot, call.queueName)} />
      ) : (
        <>
          <TvText size={5} color="onHeader" isCentered>
            {t('display.tv.welcome')}
          </TvText>
          <TvText size={1.8} weight="600" color="onHeader" isCentered numberOfLines={2}>
            {t('display.tv.welcomeMessage')}
          </TvText>
        </>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  destination: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  name: { flexShrink: 0, maxWidth: '45%' },
  servicePoint: { flexShrink: 1 },
});
