import type {Contact} from '@domain/contact/types';
import {formatPhone} from '@domain/input/contactFields';
import {IconBadge} from '@/components/ui/Badge';
import type {ListItemProps} from '@/shared/ui/ListItem';
import {
  CONTACT_STATE_APPEARANCE,
  CONTACT_KIND_APPEARANCE,
} from '../model/appearance';

export const getContactItemProps = ({
  kind,
  value,
  state,
}: Contact): ListItemProps => ({
  title: kind === 'phone' ? formatPhone(value) : value,
  subtitle: CONTACT_STATE_APPEARANCE[state].label,
  leading: (
    <IconBadge
      icon={CONTACT_KIND_APPEARANCE[kind].icon}
      tone={CONTACT_STATE_APPEARANCE[state].tone}
    />
  ),
});
