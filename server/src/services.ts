/** What the server needs from the outside world. An entry point builds these and hands them in. */
import type { Device } from '@runback/core/api/activity';
import type { AppleIdClient } from './auth/appleIdClient';
import type { CatalogueServices } from './catalogue/catalogueServices';
import type { PurchaseVerifiers } from './pro/purchaseVerifier';

export interface Clock {
  now(): Date;
}

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface PushMessage extends Device {
  title: string;
  body: string;
  /** The path of the screen that a tap opens. */
  link: string;
}

export interface PushSender {
  /** Resolves with the tokens that will never work again. Rejecting has the job tried again. */
  send(messages: PushMessage[]): Promise<{ deadTokens: string[] }>;
}

export interface Services extends CatalogueServices {
  clock: Clock;
  mailer: Mailer;
  pushSender?: PushSender;
  appleId?: AppleIdClient;
  purchaseVerifiers?: PurchaseVerifiers;
}
