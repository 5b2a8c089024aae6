import {Button} from '@/components/ui/Button';
import {useServices} from '../services/context';
import {Notice} from './Notice';

/** Explains a denied permission and links to the system settings. */
export function SettingsNotice({text}: {text: string}) {
  return (
    <Notice text={text}>
      <Button
        variant="outline"
        label="Open settings"
        onPress={useServices().openSettings}
      />
    </Notice>
  );
}
