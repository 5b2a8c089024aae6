import {useQuery} from '@tanstack/react-query';
import {postcodeField} from '@domain/address';
import {compact} from '@domain/input/text';
import {useServices} from '@/shared/services/context';

/** Returns the towns of the places with this postcode, or an empty array. */
export function useTownsOfPostcode(postcodeInput: string) {
  const {backend} = useServices();
  const postcode = compact(postcodeInput);
  const {data} = useQuery({
    queryKey: ['towns', postcode],
    async queryFn() {
      const {places} = await backend.call('getPlaces', {
        query: postcode,
        limit: 10,
      });
      const addresses = places
        .map(place => place.address)
        .filter(address => address.postcode === postcode);
      return [...new Set(addresses.map(address => address.town))];
    },
    enabled: postcodeField.isValidSync(postcode),
    staleTime: 'static',
  });
  return data ?? [];
}
