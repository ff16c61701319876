export interface ChatClientEvents {
  'message.send': (frame: { clientId: string; conversationId: string; text: string }) => void;
}

export interface ChatServerEvents {
  'message.ack': (ack: { clientId: string; id: string }) => void;
}
