<!doctype html>
<title>Signing in</title>
<!-- The dev server's --app-url. It stands in for mendbook://sign-in. -->
<script>
  window.opener.postMessage(window.location.search, window.location.origin);
</script>
