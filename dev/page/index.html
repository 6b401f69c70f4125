<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>MovieTV dev page</title>
    <script type="module" src="/dev/page.js"></script>
    <style>
      body {
        max-width: 680px;
        margin: auto;
        padding: 16px;
        background: #0b0b10;
        color: #f5f5f7;
        font:
          15px/1.6 system-ui,
          sans-serif;
        color-scheme: dark;
        accent-color: #ffb02e;
      }
      section {
        margin: 16px 0;
        padding: 4px 20px 12px;
        border-radius: 12px;
        background: #1a1a23;
      }
      ul {
        padding: 0;
        list-style: none;
      }
      ul:empty::before {
        content: 'None yet.';
        color: #9d9dae;
      }
      a {
        color: #ffb02e;
      }
      label,
      a {
        margin-right: 16px;
      }
      button {
        margin: 2px 8px;
        padding: 6px 12px;
      }
    </style>
  </head>
  <body>
    <h1>MovieTV dev page</h1>
    <section>
      <h2>Accounts</h2>
      <ul id="accounts"></ul>
      <p>
        Any other Korean mobile number makes a new viewer. Any 4 to 32 letters and digits make a membership
        number.
      </p>
    </section>
    <section>
      <h2>Texts</h2>
      <ul id="texts"></ul>
    </section>
    <section>
      <h2>Next payment</h2>
      <form id="next">
        <label><input type="radio" name="outcome" value="approve" /> Approve</label>
        <label><input type="radio" name="outcome" value="decline" /> Decline</label>
        <label><input type="radio" name="outcome" value="wait" /> Wait</label>
      </form>
      <ul id="payments"></ul>
    </section>
    <section>
      <h2>Files to upload as the editor</h2>
      <p>
        <a href="/dev/sample.mp4" download>Sample video</a>
        <a href="/dev/sample.smi" download>Its subtitles</a>
        <a href="/dev/sample.jpg" download>A poster</a>
      </p>
      <p>
        The video does for an episode, a trailer or an ad. For a new channel, copy a demo channel's feed
        address.
      </p>
    </section>
  </body>
</html>
