import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {plural} from '@domain/format';
import {IconBadge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {useOrderLists} from '@/entities/submission/model/store';
import {useUnsentForms} from '@/entities/submission/model/unsentForms';
import {useAppNavigation} from '@/shared/navigation/routes';
import {LinkRow} from '@/shared/ui/LinkRow';

function UnfinishedForms() {
  const navigation = useAppNavigation();
  return useUnsentForms().map(({submissionId, source, values: {recipient}}) => (
    <Card key={submissionId}>
      <LinkRow
        title="Unfinished shipment"
        subtitle={recipient.name ? `To ${recipient.name}` : 'No recipient yet'}
        leading={<IconBadge icon={PencilLine} />}
        onPress={() => navigation.navigate('SendForm', source)}
      />
    </Card>
  ));
}

export function SendListHeader() {
  const navigation = useAppNavigation();
  return (
    <View className="mb-3 gap-3">
      <Button
        icon={Plus}
        label="New shipment"
        onPress={() => navigation.navigate('SendForm', {})}
      />
      <Button
        variant="outline"
        icon={ListChecks}
        label="Create order list"
        onPress={() => navigation.navigate('NewOrderList', {})}
      />
      <UnfinishedForms />
      {useOrderLists().map(({id, placeName, items}) => (
        <Card key={id}>
          <LinkRow
            title={`Order list for ${placeName}`}
            subtitle={`${plural(items.length, 'shipment')} · valid today`}
            leading={<IconBadge icon={ListChecks} tone="warning" />}
            onPress={() => navigation.navigate('OrderList', {orderListId: id})}
          />
        </Card>
      ))}
    </View>
  );
}
