export interface PhotoLabel {
  label: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface PhotoLabeler {
  /** Classifies the local image on the device. Rejects when the image cannot be read. */
  labelPhoto(fileUri: string): Promise<PhotoLabel[]>;
}
