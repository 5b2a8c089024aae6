import AtSign from 'lucide-react-native/icons/at-sign';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {Contact} from '@domain/contact/types';
import type {Tone} from '@/components/ui/Badge';

export const CONTACT_KIND_APPEARANCE = {
  phone: {icon: Smartphone, label: 'Phone'},
  email: {icon: AtSign, label: 'E-mail'},
};

export const CONTACT_STATE_APPEARANCE: Record<
  Contact['state'],
  {label: string; tone: Tone}
> = {
  unverified: {label: 'Not verified', tone: 'muted'},
  codeSent: {label: 'Code sent', tone: 'warning'},
  verified: {label: 'Verified', tone: 'success'},
  expired: {label: 'Expired', tone: 'danger'},
};
