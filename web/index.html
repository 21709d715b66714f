<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#000000" />
    <meta name="robots" content="noindex" />
    <title>Anteroom</title>
    <link rel="icon" href="/logo.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="/styles/fonts.css" />
    <link rel="stylesheet" href="/styles/page.css" />
    <script type="module" src="/main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/logo.svg" alt="Anteroom" width="96" height="96" />
    </div>
    <main id="insecure" hidden>
      <img src="/logo.svg" alt="" width="72" height="72" />
      <h1>Anteroom needs a secure address</h1>
      <p>
        Browsers allow the camera and encrypted storage only over HTTPS. Open
        the address that starts with https://, or ask your administrator for it.
      </p>
      <p lang="es">
        Anteroom necesita una dirección segura. Abre la que empieza por https://
        o pídesela a tu administrador.
      </p>
      <p lang="hi">
        Anteroom को सुरक्षित पता चाहिए। https:// से शुरू होने वाला पता खोलें, या अपने
        एडमिन से माँगें।
      </p>
      <p lang="bn">
        Anteroom-এর একটি নিরাপদ ঠিকানা দরকার। https:// দিয়ে শুরু হওয়া ঠিকানাটি
        খুলুন, অথবা আপনার অ্যাডমিনের কাছে চান।
      </p>
    </main>
  </body>
</html>
