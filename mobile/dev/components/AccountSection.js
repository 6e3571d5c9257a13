import { useEffect, useState } from "react";
import { useStore } from "zustand";

/** Returns the code that the server sent for the app's latest sign-in request. */
function useSignInCode(controls) {
  const [signInCode, setSignInCode] = useState(null);

  useEffect(() => {
    const requestObserver = new PerformanceObserver((requests) => {
      if (requests.getEntries().some(({ name }) => name.endsWith("/auth/email/start"))) {
        controls.fetchSignInCode().then(setSignInCode, () => setSignInCode(null));
      }
    });
    requestObserver.observe({ type: "resource", buffered: true });
    return () => requestObserver.disconnect();
  }, [controls]);

  return signInCode;
}

export default function AccountSection({ controls }) {
  const isSignedIn = useStore(controls.appStore, (state) => state.status === "signedIn");
  const hasUnits = useStore(controls.appStore, (state) => state.units.size > 0);
  const signInCode = useSignInCode(controls);
  const [isLoading, setIsLoading] = useState(false);

  function loadSampleData() {
    setIsLoading(true);
    controls.loadSampleData().finally(() => setIsLoading(false));
  }

  if (isSignedIn) {
    return (
      <section>
        <h2>Account</h2>
        <button disabled={hasUnits || isLoading} onClick={loadSampleData}>
          Load sample data
        </button>
        {hasUnits && <small>Sample data needs an account with no units.</small>}
      </section>
    );
  }

  return (
    <section>
      <h2>Last sign-in code</h2>
      {signInCode?.code ? (
        <p>
          <output>{signInCode.code}</output>
          <small>{signInCode.email}</small>
        </p>
      ) : (
        <p>Enter any email address in the app, and its code appears here.</p>
      )}
    </section>
  );
}
