// Reads an uploaded spreadsheet as bytes, whatever type it is sent as.
import { MAX_IMPORT_BYTES } from '@dealer-car-buying/rules/dealerships';
import express from 'express';

export const readSpreadsheet = express.raw({ limit: MAX_IMPORT_BYTES, type: () => true });
