import { DefaultNamingStrategy } from 'typeorm';

export function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string): string {
    return convertToSnakeCase(propertyName);
  }
}
