import { type Privacy, privacy, publicNoticeOf } from '@visitor-sign/core/privacy';
import type { Configuration, Singleton } from '../configuration/index.ts';

export const privacySettings: Singleton<Privacy> = { name: 'privacy', schema: privacy };

export const noticeOf = (config: Configuration) => publicNoticeOf(config.get(privacySettings));
