import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../Components/Common/IconButton';
import {Screen} from '../../../Components/Common/Screen';
import {TitleBar} from '../../../Components/Common/ScreenHeader';
import {CameraProblem} from '../../../Components/Operator/Boarding/CameraProblem';
import {ScanPanel} from '../../../Components/Operator/Boarding/ScanPanel';
import {TicketCodeSheet} from '../../../Components/Operator/Boarding/TicketCodeSheet';
import {Viewfinder} from '../../../Components/Operator/Boarding/Viewfinder';
import {useCameraAccess} from '../../../Hooks/useCameraAccess';
import {useCheckIn} from '../../../Hooks/useCheckIn';
import {useDeviceAdapters} from '../../../Hooks/useDeviceAdapters';
import {useIsAppInForeground} from '../../../Hooks/useIsAppInForeground';
import {useResource} from '../../../Hooks/useResource';
import {useScanFilter} from '../../../Hooks/useScanFilter';
import {getVoyage} from '../../../Services/Api/voyagesApi';
import {
  BOARDING_REFRESH_INTERVAL_MS,
  formatVoyageCount,
} from '../../../Services/checkIn';
import {colors, spacing} from '../../../Theme';

/**
 * Scans tickets continuously and shows the result of the latest one.
 * Route params: `{voyageId?}`. Without it, any of today's tickets is accepted.
 */
export function CheckInScreen({navigation, route}) {
  const {t} = useTranslation();
  const voyageId = route.params?.voyageId;
  const {ScannerView} = useDeviceAdapters().camera;
  const cameraAccess = useCameraAccess();
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const checkIn = useCheckIn(voyageId);
  const {data: voyage} = useResource(getVoyage, voyageId, {
    skip: !voyageId,
    pollingInterval: BOARDING_REFRESH_INTERVAL_MS,
  });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [unmatchedCode, setUnmatchedCode] = useState('');
  const handleFrame = useScanFilter({
    isPaused: isTyping || checkIn.isChecking,
    onScan: checkIn.submitCode,
  });
  const hasCamera = cameraAccess.status === 'granted';

  async function submitTypedCode(code) {
    setIsTyping(false);
    const {ticket} = await checkIn.submitCode(code);
    setUnmatchedCode(ticket ? '' : code);
  }

  return (
    <Screen header={null} backgroundColor="mediaBackground">
      {hasCamera && (
        <ScannerView
          isActive={isFocused && isAppInForeground}
          isTorchOn={isTorchOn}
          onCodeScanned={handleFrame}
          onUnavailable={cameraAccess.markUnavailable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.header}>
        <TitleBar
          title={t('checkIn.title')}
          subtitle={
            voyage
              ? formatVoyageCount(voyage)
              : t('checkIn.deviceCount', {count: checkIn.checkedInPax})
          }
          onBack={navigation.goBack}
          actions={
            hasCamera && (
              <IconButton
                role="switch"
                aria-checked={isTorchOn}
                variant={isTorchOn ? 'accent' : 'onDark'}
                icon="flashlight"
                label={t('checkIn.torch')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )
          }
        />
      </View>
      {hasCamera || cameraAccess.status === 'pending' ? (
        <Viewfinder
          hint={t(checkIn.outcome ? 'checkIn.nextHint' : 'checkIn.firstHint')}
        />
      ) : (
        <CameraProblem
          status={cameraAccess.status}
          onRetry={cameraAccess.requestAccess}
        />
      )}
      <ScanPanel
        checkIn={checkIn}
        onTypeCode={() => setIsTyping(true)}
        onOpenManifest={
          voyageId && (() => navigation.navigate('Manifest', {voyageId}))
        }
      />
      {isTyping && (
        <TicketCodeSheet
          initialCode={unmatchedCode}
          onSubmit={submitTypedCode}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md, backgroundColor: colors.scrim},
});
