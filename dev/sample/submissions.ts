import type {Address} from '@domain/address';
import type {SubmissionContent} from '@domain/sending/types';

const createAddress = (
  name: string,
  street: string,
  number: string,
  postcode: string,
  town: string,
): Address => ({
  name,
  street,
  number,
  postcode,
  town,
  country: 'SK',
});

export const SHOP_ADDRESS = createAddress(
  'Dielňa Javor',
  'Bottova',
  '12A',
  '01001',
  'Žilina',
);

const createParcelContent = (
  recipient: Address,
  weightGrams: number,
): SubmissionContent => ({
  productType: 'parcel',
  sizeClass: 'M',
  weightGrams,
  recipient,
  sender: SHOP_ADDRESS,
});

export const SAMPLE_SUBMISSIONS = {
  handedOver: createParcelContent(
    createAddress('Kníhkupectvo Lipa', 'Hlavná', '683/86', '04001', 'Košice'),
    2500,
  ),
  waiting: {
    ...createParcelContent(
      createAddress(
        'Servis Orava',
        'Radlinského',
        '41',
        '02601',
        'Dolný Kubín',
      ),
      6200,
    ),
    codAmountEur: 58,
  },
  draft: createParcelContent(
    createAddress('Penzión Pod Javorom', '', '96', '01317', 'Čičmany'),
    900,
  ),
};
