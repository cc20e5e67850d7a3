export interface PushPayload {
  alertId: string;
  sightingId: string;
  speciesId: string;
  lat: number;
  lng: number;
  observedOn: string;
  placeName: string;
  title: string;
  body: string;
}

export abstract class PushSender {
  abstract send(token: string, payload: PushPayload): Promise<void>;
}
