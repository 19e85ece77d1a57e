import { type RefCallback, type RefObject, useRef } from 'react';
import type { View } from 'react-native';
import type { ScreenScrollView } from '../../components/Screen';
import type { FormFieldName } from '../../store/drafts/validation';

export interface FieldScroll {
  scrollRef: RefObject<ScreenScrollView | null>;
  formRef: RefObject<View | null>;
  createFieldRef: (name: FormFieldName) => RefCallback<View>;
  scrollToField: (name: FormFieldName) => void;
}

export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<ScreenScrollView>(null);
  const formRef = useRef<View>(null);
  const viewsRef = useRef<Partial<Record<FormFieldName, View | null>>>({});

  return {
    scrollRef,
    formRef,
    createFieldRef: name => view => {
      viewsRef.current[name] = view;
    },
    scrollToField: name => {
      if (formRef.current) {
        viewsRef.current[name]?.measureLayout(formRef.current, (_left, top) =>
          scrollRef.current?.scrollTo({ y: top }),
        );
      }
    },
  };
}
