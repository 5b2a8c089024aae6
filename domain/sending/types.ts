import type {Address} from '../address';
import type {Day, Instant} from '../time/types';

export const PRODUCT_TYPES = ['letter', 'parcel'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

export const SIZE_CLASSES = ['S', 'M', 'L'] as const;
export type SizeClass = (typeof SIZE_CLASSES)[number];

/** All that the price depends on. */
export interface Item {
  productType: ProductType;
  weightGrams: number;
  sizeClass: SizeClass;
  declaredValueEur?: number;
  codAmountEur?: number;
}

/** A fee for amounts up to and including `upToEur`. */
export interface FeeBand {
  upToEur: number;
  feeEur: number;
}

export interface ProductTariff {
  appDiscountEur: number;
  sizes: Record<
    SizeClass,
    {
      /** Length, width and height. */
      dimensionsCm: number[];
      bands: {upToGrams: number; baseEur: number}[];
    }
  >;
}

export interface Tariff {
  version: number;
  products: Record<ProductType, ProductTariff>;
  insurance: FeeBand[];
  cashOnDelivery: FeeBand[];
}

export interface Quote {
  baseEur: number;
  insuranceEur: number;
  codFeeEur: number;
  counterPriceEur: number;
  discountEur: number;
  priceEur: number;
  tariffVersion: number;
}

/** What the sender fills in. */
export interface SubmissionContent extends Item {
  recipient: Address;
  sender: Address;
  recipientPhone?: string;
  recipientEmail?: string;
  codIban?: string;
  notifyOnDelivery?: boolean;
}

export interface Submission extends SubmissionContent {
  id: string;
  userId: string;
  priceEur: number;
  state: 'draft' | 'submitted' | 'handedOver' | 'cancelled';
  /** Only while the state is `submitted`. */
  handoverCode?: string;
  /** The last day on which the handover code works. */
  validUntil?: Day;
  shipmentId?: string;
  trackingNumber?: string;
  /** When it was last saved, submitted, handed over or cancelled. */
  updatedAt: Instant;
}

export interface OrderList {
  id: string;
  userId: string;
  placeId: string;
  placeName: string;
  submissionIds: string[];
  code: string;
  createdAt: Instant;
  expiresAt: Instant;
}

export interface Handover {
  submissions: Submission[];
  totalEur: number;
}
