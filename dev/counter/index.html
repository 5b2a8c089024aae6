<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Holub counter</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./counter.css" />
  </head>
  <body>
    <header>
      <h1>Holub counter</h1>
      <label
        >This place
        <select id="place"></select
      ></label>
    </header>
    <main>
      <form aria-label="Handover">
        <h2>1. Take a shipment in</h2>
        <label
          >Handover or order-list code
          <input name="code" required autocomplete="off"
        /></label>
        <p>
          <button value="acceptHandover">Accept</button>
          <button value="findHandover">Look up</button>
        </p>
        <output></output>
      </form>
      <form aria-label="Transport">
        <h2>2. Move it on</h2>
        <label
          >Tracking number
          <input
            id="tracking-number"
            name="trackingNumber"
            required
            autocomplete="off"
        /></label>
        <label
          >Recipient’s phone, for a new parcel
          <input name="recipientPhone" autocomplete="off"
        /></label>
        <p>
          <button value="stored">Store here</button>
          <button value="inTransit">In transit</button>
          <button value="outForDelivery">Out for delivery</button>
          <button value="delivered">Deliver</button>
          <button value="returned">Return</button>
        </p>
        <output></output>
      </form>
      <form aria-label="Pickup">
        <h2>3. Hand it out</h2>
        <label
          >Delivery number, or tracking number after an ID check
          <input name="number" required autocomplete="off"
        /></label>
        <p>
          <button value="releaseParcel">Release</button>
          <button value="findPickup">Look up</button>
        </p>
        <output></output>
      </form>
      <form aria-label="Office">
        <h2>The office</h2>
        <label
          >People in line <input name="count" type="number" min="0" value="4"
        /></label>
        <p>
          <button value="reportQueue">Set queue</button>
          <button value="closeToday">Close for today</button>
          <button value="reopen">Reopen</button>
        </p>
        <output></output>
      </form>
      <form aria-label="Jobs">
        <h2>Daily jobs</h2>
        <p>
          <button value="storageReminders">Send storage reminders</button>
          <button value="expireSubmissions">Expire old codes</button>
        </p>
        <output></output>
      </form>
      <section>
        <h2>Mail, SMS and push outbox</h2>
        <ol id="outbox" tabindex="0"></ol>
      </section>
    </main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
