import { useEffect, useRef, useState } from "react";

/**
 * `scrollToSection(name)` scrolls to the view whose ref is `registerSection(name)`, inside the view
 * of `contentRef`. It waits for the next render, which may add the view or its error message.
 */
export function useSectionScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [sectionViews] = useState(() => new Map());
  const [request, setRequest] = useState(null);

  useEffect(() => {
    sectionViews
      .get(request?.name)
      ?.measureLayout(contentRef.current, (_, y) => scrollRef.current?.scrollTo({ y }));
  }, [sectionViews, request]);

  return {
    scrollRef,
    contentRef,
    registerSection: (name) => (view) => {
      sectionViews.set(name, view);
    },
    scrollToSection: (name) => setRequest({ name }),
  };
}
