<?xml version="1.0" encoding="UTF-8"?>
<POSTY>
  <POSTA>
    <ID>1001</ID>
    <NAZOV>Rajecké Teplice</NAZOV>
    <PSC>01313</PSC>
    <ADRESA>
      <ULICA>Kúpeľná</ULICA>
      <CISLO>29/1</CISLO>
      <OBEC>Rajecké Teplice</OBEC>
    </ADRESA>
    <HODINY_PRE_VEREJNOST>
      <PONDELOK>
        <OD>08:00</OD>
        <DO>17:00</DO>
        <PRESTAVKA1_OD>10:00</PRESTAVKA1_OD>
        <PRESTAVKA1_DO>10:30</PRESTAVKA1_DO>
        <PRESTAVKA2_OD>12:00</PRESTAVKA2_OD>
        <PRESTAVKA2_DO>13:00</PRESTAVKA2_DO>
      </PONDELOK>
    </HODINY_PRE_VEREJNOST>
    <GPS>
      <LONGITUDE>18.6829</LONGITUDE>
      <LATITUDE>49.1281</LATITUDE>
    </GPS>
  </POSTA>
  <POSTA>
    <ID>1002</ID>
    <NAZOV>Box Terchová</NAZOV>
    <PSC>01306</PSC>
    <ADRESA>
      <CISLO>96</CISLO>
      <OBEC>Terchová</OBEC>
    </ADRESA>
    <HODINY_PRE_VEREJNOST>
      <NEDELA>
        <OD>00:00</OD>
        <DO>24:00</DO>
      </NEDELA>
    </HODINY_PRE_VEREJNOST>
    <GPS>
      <LONGITUDE>19.0301</LONGITUDE>
      <LATITUDE>49.2581</LATITUDE>
    </GPS>
    <SLUZBY>
      <SLUZBA>
        <KOD>BBOX</KOD>
        <NAZOV>Parcel pickup</NAZOV>
      </SLUZBA>
    </SLUZBY>
  </POSTA>
</POSTY>
