import type { DocumentForm, FormErrors } from '@/domain/document-form';

/** What each part of the document form is given. */
export interface FormSectionProps {
  form: DocumentForm;
  errors: FormErrors;
  onChange: (changes: Partial<DocumentForm>) => void;
}
