import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import {useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import {Button} from '@/components/ui/Button';
import {useServices} from '../services/context';

export function CopyButton({text}: {text: string}) {
  const {copyText} = useServices();
  const [copied, setCopied] = useState(false);
  const scheduleReset = useDebouncedCallback(() => setCopied(false), 2000);

  function handlePress() {
    copyText(text);
    setCopied(true);
    scheduleReset();
  }

  return (
    <Button
      halfWidth
      variant="outline"
      icon={copied ? Check : Copy}
      label={copied ? 'Copied' : 'Copy'}
      onPress={handlePress}
    />
  );
}
