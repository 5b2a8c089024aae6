import type {Services} from '../core/services';
import {createSmsGatewaySender} from './smsGateway';
import {createSmtpSender} from './smtp';

/** The senders that have settings. `sendCode` refuses a kind of contact that has none. */
export const configuredSenders = ({
  SMTP_URL,
  MAIL_FROM,
  SMS_GATEWAY_URL,
  SMS_GATEWAY_TOKEN,
}: Record<string, string | undefined>): Pick<Services, 'mail' | 'sms'> => ({
  mail:
    SMTP_URL && MAIL_FROM ? createSmtpSender(SMTP_URL, MAIL_FROM) : undefined,
  sms: SMS_GATEWAY_URL
    ? createSmsGatewaySender(SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN)
    : undefined,
});
