export { useSchemaForm, type SchemaForm } from './useSchemaForm';
