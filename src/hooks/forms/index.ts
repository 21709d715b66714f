export {
  useSchemaForm,
  type Focusable,
  type SchemaForm,
} from './useSchemaForm';
