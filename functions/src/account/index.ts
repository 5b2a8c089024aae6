import type {Subject} from '../core/endpoint';
import {deleteAccountData} from './deleteAccountData';

export const accountSubject: Subject = {endpoints: [deleteAccountData]};
