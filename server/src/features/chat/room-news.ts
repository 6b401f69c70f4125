import type { ChatMessage } from '@movietv/domain/chat/api';
import type { Topic } from '../../infra/bus';

export const messageSaved: Topic<{ room: string; message: ChatMessage }> = { name: 'chat-message' };

export const messageHidden: Topic<{ room: string; messageId: string }> = { name: 'chat-hide' };
