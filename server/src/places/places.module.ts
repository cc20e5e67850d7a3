import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { PlacesController } from './places.controller.js';
import { PlacesService } from './places.service.js';

@Module({ imports: [CatalogModule], controllers: [PlacesController], providers: [PlacesService] })
export class PlacesModule {}
