import { join } from 'node:path';

export const modelFiles = (folder: string) => ({
  encoder: join(folder, 'encoder_model.onnx'),
  decoder: join(folder, 'decoder_model_merged.onnx'),
});
