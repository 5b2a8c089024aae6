import type {Subject} from '../core/endpoint';
import {getChangeRequests, requestChange} from './changes';
import {addShipment, deleteShipment, updateShipment} from './listEditing';
import {findPickup, releaseParcel} from './pickup';
import {getShipment, getShipments} from './reading';
import {recordParcels} from './recordParcels';

export const shipmentsSubject: Subject = {
  endpoints: [
    getShipments,
    getShipment,
    addShipment,
    updateShipment,
    deleteShipment,
    requestChange,
    recordParcels,
    findPickup,
    releaseParcel,
    getChangeRequests,
  ],
};
