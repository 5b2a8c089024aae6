import {View} from 'react-native';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {useServices} from '@/shared/services/context';
import {Notice} from '@/shared/ui/Notice';
import {SettingsNotice} from '@/shared/ui/SettingsNotice';
import {useScanning} from '../model/useScanning';

export function ScanCard({
  onTrackingNumber,
}: {
  onTrackingNumber(trackingNumber: string): void;
}) {
  const {Scanner} = useServices();
  const {permission, failed, invalidCodeScanned, scannerProps} =
    useScanning(onTrackingNumber);

  if (permission === 'denied') {
    return (
      <SettingsNotice text="To scan barcodes, let Holub use the camera." />
    );
  }
  if (failed) {
    return <Notice text="The camera isn’t available, so type the number." />;
  }
  return permission === 'granted' ? (
    <Card testID="scanner">
      <View className="h-40 overflow-hidden rounded-lg bg-header">
        <Scanner {...scannerProps} />
        <View className="absolute inset-6 rounded-lg border-2 border-amber" />
      </View>
      <Text
        aria-live="polite"
        variant="small"
        tone={invalidCodeScanned ? 'danger' : 'muted'}
        className="text-center">
        {invalidCodeScanned
          ? 'That barcode is not a tracking number. Try another one.'
          : 'Point the camera at the barcode on the slip or label.'}
      </Text>
    </Card>
  ) : null;
}
